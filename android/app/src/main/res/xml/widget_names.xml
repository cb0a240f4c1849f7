<?xml version="1.0" encoding="utf-8"?>
<!-- Alarms move the widget on. The periodic update restores an alarm that the phone has dropped. -->
<appwidget-provider xmlns:android="http://schemas.android.com/apk/res/android"
    android:description="@string/widget_names_description"
    android:initialLayout="@layout/widget_open_app"
    android:minWidth="250dp"
    android:minHeight="110dp"
    android:minResizeWidth="110dp"
    android:minResizeHeight="80dp"
    android:previewImage="@drawable/widget_names_sketch"
    android:previewLayout="@layout/widget_names_preview"
    android:resizeMode="horizontal|vertical"
    android:targetCellWidth="4"
    android:targetCellHeight="2"
    android:updatePeriodMillis="21600000"
    android:widgetCategory="home_screen|keyguard" />
