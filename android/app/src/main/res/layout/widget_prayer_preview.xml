<?xml version="1.0" encoding="utf-8"?>
<FrameLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    style="@style/WidgetRoot"
    android:background="@drawable/widget_card">
    <TextView
        style="@style/WidgetText"
        android:layout_width="match_parent"
        android:layout_height="@dimen/widget_band"
        android:background="@drawable/widget_band"
        android:text="@string/preview_place"
        android:textColor="@android:color/white"
        android:textSize="14sp"
        android:textStyle="bold" />
    <LinearLayout style="@style/WidgetColumn" android:layout_marginTop="@dimen/widget_band">
        <TextView
            style="@style/WidgetText"
            android:text="@string/preview_prayer"
            android:textColor="@color/text"
            android:textSize="16sp" />
        <TextView
            style="@style/WidgetText"
            android:text="@string/preview_clock"
            android:textColor="@color/text"
            android:textSize="30sp"
            android:textStyle="bold" />
        <TextView
            style="@style/WidgetText"
            android:text="@string/preview_countdown"
            android:textColor="@color/accent"
            android:textSize="18sp"
            android:textStyle="bold" />
    </LinearLayout>
</FrameLayout>
