<?xml version="1.0" encoding="utf-8"?>
<FrameLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    style="@style/WidgetRoot">
    <ImageView android:id="@+id/card" style="@style/WidgetCard" />
    <ImageView
        android:id="@+id/bubble_bottom"
        style="@style/WidgetPicture"
        android:layout_gravity="bottom|start"
        android:src="@drawable/widget_bubble_bottom" />
    <LinearLayout
        android:layout_width="match_parent"
        android:layout_height="match_parent"
        android:baselineAligned="false"
        android:gravity="center_vertical"
        android:orientation="horizontal">
        <LinearLayout
            style="@style/WidgetColumn"
            android:layout_width="0dp"
            android:layout_weight="1">
            <ImageView android:id="@+id/place" style="@style/WidgetLettering" />
            <ImageView android:id="@+id/prayer" style="@style/WidgetLettering" />
            <ImageView android:id="@+id/clock" style="@style/WidgetLettering" />
            <Chronometer android:id="@+id/countdown" style="@style/WidgetCountdown" />
            <ImageView android:id="@+id/hijri" style="@style/WidgetLettering" />
        </LinearLayout>
        <ImageView
            android:id="@+id/times"
            style="@style/WidgetPicture"
            android:layout_marginEnd="@dimen/widget_padding" />
    </LinearLayout>
</FrameLayout>
