<?xml version="1.0" encoding="utf-8"?>
<FrameLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    style="@style/WidgetRoot"
    android:background="@drawable/widget_brand_card">
    <LinearLayout style="@style/WidgetColumn">
        <ImageView
            style="@style/WidgetPicture"
            android:layout_width="36dp"
            android:layout_height="36dp"
            android:scaleType="fitCenter"
            android:src="@drawable/ic_stat_ibkar" />
        <TextView
            style="@style/WidgetText"
            android:id="@+id/prompt"
            android:layout_marginTop="6dp"
            android:text="@string/widget_open_app"
            android:textColor="@android:color/white"
            android:textSize="15sp"
            android:textStyle="bold" />
    </LinearLayout>
</FrameLayout>
