<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name">Ibkar</string>
    <string name="widget_open_app">Open Ibkar</string>
    <string name="widget_prayer_name">Next prayer</string>
    <string name="widget_prayer_description">The next prayer and its time. Widen it for the whole day.</string>
    <string name="widget_names_name">Name of the day</string>
    <string name="widget_names_description">One of the 99 Names each day, with its meaning.</string>
    <string name="widget_tasbih_name">Tasbih</string>
    <string name="widget_tasbih_description">Count with a tap, without opening the app. Part of Premium.</string>
    <string name="preview_meaning">The Most Merciful</string>
    <string name="preview_place">Makkah</string>
    <string name="preview_prayer">Maghrib</string>
    <string name="preview_dhikr">Subhan Allah</string>
    <string name="preview_name" translatable="false">الرَّحِيم</string>
    <string name="preview_clock" translatable="false">18:15</string>
    <string name="preview_countdown" translatable="false">1:24:05</string>
    <string name="preview_count" translatable="false">25</string>
</resources>
