<?xml version="1.0" encoding="utf-8"?>
<FrameLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    style="@style/WidgetRoot">
    <ImageView android:id="@+id/card" style="@style/WidgetCard" />
    <ImageView
        android:id="@+id/bubble_top"
        style="@style/WidgetPicture"
        android:layout_gravity="top|end"
        android:src="@drawable/widget_bubble_top" />
    <ImageView
        android:id="@+id/bubble_bottom"
        style="@style/WidgetPicture"
        android:layout_gravity="bottom|start"
        android:src="@drawable/widget_bubble_bottom" />
    <LinearLayout style="@style/WidgetColumn">
        <ImageView android:id="@+id/title" style="@style/WidgetLettering" />
        <ImageView android:id="@+id/arabic" style="@style/WidgetLettering" />
        <ImageView android:id="@+id/transliteration" style="@style/WidgetLettering" />
        <ImageView android:id="@+id/meaning" style="@style/WidgetLettering" />
        <ImageView android:id="@+id/line" style="@style/WidgetLettering" />
    </LinearLayout>
</FrameLayout>
