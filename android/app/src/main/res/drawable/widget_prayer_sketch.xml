<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="160dp"
    android:height="160dp"
    android:viewportWidth="160"
    android:viewportHeight="160">
    <path
        android:fillColor="@color/card"
        android:pathData="M24,0 H136 A24,24 0 0 1 160,24 V136 A24,24 0 0 1 136,160 H24 A24,24 0 0 1 0,136 V24 A24,24 0 0 1 24,0 Z" />
    <path
        android:fillColor="@color/brand"
        android:pathData="M24,0 H136 A24,24 0 0 1 160,24 V38 H0 V24 A24,24 0 0 1 24,0 Z" />
    <path
        android:pathData="M56,20 H104"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="7" />
    <path
        android:pathData="M80,59 A27,27 0 0 1 80,113 A27,27 0 0 1 80,59 Z M80,71 V86 L91,93"
        android:strokeColor="@color/text"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="5" />
    <path
        android:pathData="M54,135 H106"
        android:strokeColor="@color/accent"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="9" />
</vector>
