<?xml version="1.0" encoding="utf-8"?>
<FrameLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    style="@style/WidgetRoot"
    android:background="@drawable/widget_card">
    <LinearLayout style="@style/WidgetColumn">
        <FrameLayout
            android:layout_width="match_parent"
            android:layout_height="0dp"
            android:layout_weight="1">
            <ImageView
                style="@style/WidgetPicture"
                android:layout_gravity="center"
                android:src="@drawable/widget_preview_ring" />
            <TextView
                style="@style/WidgetText"
                android:layout_gravity="center"
                android:text="@string/preview_count"
                android:textColor="@color/text"
                android:textSize="30sp"
                android:textStyle="bold" />
        </FrameLayout>
        <TextView
            style="@style/WidgetText"
            android:text="@string/preview_dhikr"
            android:textColor="@color/text"
            android:textSize="14sp" />
    </LinearLayout>
</FrameLayout>
