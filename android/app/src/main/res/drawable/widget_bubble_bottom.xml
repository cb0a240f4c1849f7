<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="50dp"
    android:height="50dp"
    android:autoMirrored="true"
    android:viewportWidth="50"
    android:viewportHeight="50">
    <path
        android:fillAlpha="0.08"
        android:fillColor="@color/accent"
        android:pathData="M0,3.38 A35,35 0 0 1 46.62,50 H24 A24,24 0 0 1 0,26 Z" />
</vector>
