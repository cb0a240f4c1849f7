<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="80dp"
    android:height="80dp"
    android:autoMirrored="true"
    android:viewportWidth="80"
    android:viewportHeight="80">
    <path
        android:fillAlpha="0.08"
        android:fillColor="@color/accent"
        android:pathData="M3.43,0 H56 A24,24 0 0 1 80,24 V76.57 A60,60 0 0 1 3.43,0 Z" />
</vector>
