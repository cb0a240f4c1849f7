<?xml version="1.0" encoding="utf-8"?>
<resources>
    <style name="WidgetRoot">
        <item name="android:layout_width">match_parent</item>
        <item name="android:layout_height">match_parent</item>
        <item name="android:foreground">@drawable/widget_press</item>
    </style>

    <style name="WidgetColumn">
        <item name="android:layout_width">match_parent</item>
        <item name="android:layout_height">match_parent</item>
        <item name="android:gravity">center</item>
        <item name="android:orientation">vertical</item>
        <item name="android:padding">@dimen/widget_padding</item>
    </style>

    <style name="WidgetPicture">
        <item name="android:layout_width">wrap_content</item>
        <item name="android:layout_height">wrap_content</item>
        <item name="android:importantForAccessibility">no</item>
        <item name="android:scaleType">centerInside</item>
    </style>

    <style name="WidgetCard" parent="@style/WidgetPicture">
        <item name="android:layout_width">match_parent</item>
        <item name="android:layout_height">match_parent</item>
        <item name="android:scaleType">fitXY</item>
        <item name="android:src">@drawable/widget_card</item>
    </style>

    <style name="WidgetLettering" parent="@style/WidgetPicture">
        <item name="android:paddingTop">@dimen/widget_lettering_padding</item>
        <item name="android:paddingBottom">@dimen/widget_lettering_padding</item>
    </style>

    <style name="WidgetText">
        <item name="android:layout_width">wrap_content</item>
        <item name="android:layout_height">wrap_content</item>
        <item name="android:ellipsize">end</item>
        <item name="android:gravity">center</item>
        <item name="android:maxLines">2</item>
    </style>

    <style name="WidgetCountdown">
        <item name="android:layout_width">match_parent</item>
        <item name="android:layout_height">wrap_content</item>
        <item name="android:fontFeatureSettings">tnum</item>
        <item name="android:gravity">center</item>
        <item name="android:importantForAccessibility">no</item>
        <item name="android:includeFontPadding">false</item>
        <item name="android:maxLines">1</item>
        <item name="android:textDirection">ltr</item>
        <item name="android:textStyle">bold</item>
    </style>
</resources>
