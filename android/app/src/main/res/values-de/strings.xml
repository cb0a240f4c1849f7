<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name">Ibkar</string>
    <string name="widget_open_app">Ibkar öffnen</string>
    <string name="widget_prayer_name">Nächstes Gebet</string>
    <string name="widget_prayer_description">Das nächste Gebet mit Uhrzeit. In voller Breite der ganze Tag.</string>
    <string name="widget_names_name">Name des Tages</string>
    <string name="widget_names_description">Jeden Tag einer der 99 Namen mit seiner Bedeutung.</string>
    <string name="widget_tasbih_name">Tasbih</string>
    <string name="widget_tasbih_description">Per Tippen zählen, ohne die App zu öffnen. Teil von Premium.</string>
    <string name="preview_meaning">Der Barmherzige</string>
    <string name="preview_place">Mekka</string>
    <string name="preview_prayer">Maghrib</string>
    <string name="preview_dhikr">Subhan Allah</string>
</resources>
