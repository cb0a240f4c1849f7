<?xml version="1.0" encoding="utf-8"?>
<resources>
    <!-- The bubbles' paths follow this corner. -->
    <dimen name="widget_corner">24dp</dimen>
    <dimen name="widget_band">36dp</dimen>
    <dimen name="widget_padding">10dp</dimen>
    <dimen name="widget_lettering_padding">2dp</dimen>
</resources>
