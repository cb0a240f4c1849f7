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
        android:pathData="M80,20 L92,33 H109 V50 L122,62 L109,74 V91 H92 L80,104 L68,91 H51 V74 L38,62 L51,50 V33 H68 Z"
        android:strokeColor="@color/accent"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="4" />
    <path
        android:pathData="M69,50 A7,7 0 0 1 69,64 A7,7 0 0 1 69,50 Z M76,57 Q76,73 65,74 M91,50 A7,7 0 0 1 91,64 A7,7 0 0 1 91,50 Z M98,57 Q98,73 87,74"
        android:strokeColor="@color/accent"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="3.5" />
    <path
        android:pathData="M60,121 H100"
        android:strokeColor="@color/muted"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="5" />
    <path
        android:pathData="M44,137 H116"
        android:strokeColor="@color/text"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="7" />
</vector>
