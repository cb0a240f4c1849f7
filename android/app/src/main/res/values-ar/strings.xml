<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name">إبكار</string>
    <string name="widget_open_app">افتح إبكار</string>
    <string name="widget_prayer_name">الصلاة القادمة</string>
    <string name="widget_prayer_description">الصلاة القادمة ووقتها. وسّع الأداة لعرض مواقيت اليوم.</string>
    <string name="widget_names_name">اسم اليوم</string>
    <string name="widget_names_description">كل يوم اسم من أسماء الله الحسنى مع معناه.</string>
    <string name="widget_tasbih_name">التسبيح</string>
    <string name="widget_tasbih_description">سبّح بلمسة دون فتح التطبيق. ضمن الاشتراك المميز.</string>
    <string name="preview_meaning">الذي يرحم عباده</string>
    <string name="preview_place">مكة المكرمة</string>
    <string name="preview_prayer">المغرب</string>
    <string name="preview_dhikr">سبحان الله</string>
</resources>
