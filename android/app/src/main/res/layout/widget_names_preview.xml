<?xml version="1.0" encoding="utf-8"?>
<FrameLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    style="@style/WidgetRoot"
    android:background="@drawable/widget_card">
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
        <TextView
            style="@style/WidgetText"
            android:text="@string/widget_names_name"
            android:textColor="@color/muted"
            android:textSize="12sp" />
        <TextView
            style="@style/WidgetText"
            android:text="@string/preview_name"
            android:textColor="@color/accent"
            android:textSize="34sp"
            android:textStyle="bold" />
        <TextView
            style="@style/WidgetText"
            android:text="@string/preview_meaning"
            android:textColor="@color/text"
            android:textSize="14sp" />
    </LinearLayout>
</FrameLayout>
