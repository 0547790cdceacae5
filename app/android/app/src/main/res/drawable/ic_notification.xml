<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path android:pathData="M3,2 L5,2 L5,22 L3,22 Z M7,3 L22,7 L22,11 L7,13 Z" android:fillColor="#FFFFFF" />
</vector>
