<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path android:pathData="M34,33 L34,77 M34,47 L42,37 M34,47 L42,57" android:strokeColor="#FFFFFF" android:strokeLineCap="round" android:strokeWidth="2.5" />
    <path android:pathData="M42,36 L77,45 L77,55 L42,58 Z" android:fillColor="#FFFFFF" />
    <path android:pathData="M42,36 L49,37.8 L49,57.4 L42,58 Z M56,39.6 L63,41.4 L63,56.2 L56,56.8 Z M70,43.2 L77,45 L77,55 L70,55.6 Z" android:fillColor="#FFB700" />
</vector>
