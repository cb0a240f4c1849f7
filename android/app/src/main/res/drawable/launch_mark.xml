<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:fillColor="@color/brand"
        android:pathData="M54,30 A24,24 0 0 1 54,78 A24,24 0 0 1 54,30 Z" />
    <group
        android:pivotX="54"
        android:pivotY="54"
        android:scaleX="0.56"
        android:scaleY="0.56">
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
