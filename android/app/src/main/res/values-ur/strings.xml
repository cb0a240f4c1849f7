<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name">إبكار</string>
    <string name="widget_open_app">إبكار کھولیں</string>
    <string name="widget_prayer_name">اگلی نماز</string>
    <string name="widget_prayer_description">اگلی نماز اور اس کا وقت۔ پورے دن کے اوقات کے لیے اسے چوڑا کریں۔</string>
    <string name="widget_names_name">آج کا نام</string>
    <string name="widget_names_description">ہر روز اسمائے حسنیٰ میں سے ایک نام، معنی کے ساتھ۔</string>
    <string name="widget_tasbih_name">تسبیح</string>
    <string name="widget_tasbih_description">ایپ کھولے بغیر ایک ٹیپ سے گنیں۔ پریمیم میں شامل ہے۔</string>
    <string name="preview_meaning">نہایت رحم کرنے والا</string>
    <string name="preview_place">مکہ مکرمہ</string>
    <string name="preview_prayer">مغرب</string>
    <string name="preview_dhikr">سبحان اللہ</string>
</resources>
