<?xml version="1.0" encoding="utf-8"?>
<!-- For Android 7, which has no adaptive icons. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="48dp"
    android:height="48dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:fillColor="@color/brand"
        android:pathData="M54,4 A50,50 0 0 1 54,104 A50,50 0 0 1 54,4 Z" />
    <group
        android:pivotX="54"
        android:pivotY="54"
        android:scaleX="1.16"
        android:scaleY="1.16">
        <path
            android:pathData="M36,76 V54 C36,42 46,36 54,29 C62,36 72,42 72,54 V76"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="4" />
        <path
            android:pathData="M30,76 H78"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="4" />
        <path android:fillColor="#F4D03F" android:pathData="M44,71 A10,10 0 0 1 64,71 Z" />
        <path
            android:pathData="M54,56 V51 M45,59 L42.5,55.5 M63,59 L65.5,55.5"
            android:strokeColor="#F4D03F"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="2.5" />
    </group>
</vector>
