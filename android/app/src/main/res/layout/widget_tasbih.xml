<?xml version="1.0" encoding="utf-8"?>
<FrameLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    style="@style/WidgetRoot">
    <ImageView android:id="@+id/card" style="@style/WidgetCard" />
    <LinearLayout style="@style/WidgetColumn">
        <FrameLayout
            android:layout_width="match_parent"
            android:layout_height="0dp"
            android:layout_weight="1">
            <ImageView
                android:id="@+id/ring"
                style="@style/WidgetPicture"
                android:layout_gravity="center" />
            <LinearLayout style="@style/WidgetColumn" android:padding="0dp">
                <ImageView android:id="@+id/count" style="@style/WidgetLettering" />
                <ImageView android:id="@+id/target" style="@style/WidgetLettering" />
            </LinearLayout>
        </FrameLayout>
        <ImageView android:id="@+id/label" style="@style/WidgetLettering" />
    </LinearLayout>
</FrameLayout>
