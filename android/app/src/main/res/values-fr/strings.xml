<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name">Ibkar</string>
    <string name="widget_open_app">Ouvrir Ibkar</string>
    <string name="widget_prayer_name">Prochaine prière</string>
    <string name="widget_prayer_description">La prochaine prière et son heure. Élargissez le widget pour voir toute la journée.</string>
    <string name="widget_names_name">Nom du jour</string>
    <string name="widget_names_description">Chaque jour, l’un des 99 Noms et son sens.</string>
    <string name="widget_tasbih_name">Tasbih</string>
    <string name="widget_tasbih_description">Comptez d’un geste, sans ouvrir l’application. Inclus dans Premium.</string>
    <string name="preview_meaning">Le Très Miséricordieux</string>
    <string name="preview_place">La Mecque</string>
    <string name="preview_prayer">Maghrib</string>
    <string name="preview_dhikr">Soubhan Allah</string>
</resources>
