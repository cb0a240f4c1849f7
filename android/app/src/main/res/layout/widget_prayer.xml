<?xml version="1.0" encoding="utf-8"?>
<FrameLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    style="@style/WidgetRoot">
    <ImageView android:id="@+id/card" style="@style/WidgetCard" />
    <ImageView
        android:id="@+id/band"
        style="@style/WidgetCard"
        android:layout_height="@dimen/widget_band"
        android:src="@drawable/widget_band" />
    <ImageView
        android:id="@+id/place"
        style="@style/WidgetLettering"
        android:layout_width="match_parent"
        android:layout_height="@dimen/widget_band" />
    <LinearLayout style="@style/WidgetColumn" android:layout_marginTop="@dimen/widget_band">
        <ImageView android:id="@+id/prayer" style="@style/WidgetLettering" />
        <ImageView android:id="@+id/clock" style="@style/WidgetLettering" />
        <Chronometer android:id="@+id/countdown" style="@style/WidgetCountdown" />
    </LinearLayout>
</FrameLayout>
