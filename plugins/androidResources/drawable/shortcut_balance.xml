<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="48dp"
  android:height="48dp"
  android:viewportWidth="48"
  android:viewportHeight="48">
  <path android:fillColor="#D8B13A" android:pathData="M2,24 a22,22 0 1,0 44,0 a22,22 0 1,0 -44,0 z" />
  <path
    android:pathData="M19.5,19 a4.5,4.5 0 1,0 9,0 a4.5,4.5 0 1,0 -9,0 z M15.5,33 c1,-7 16,-7 17,0"
    android:strokeColor="#141003"
    android:strokeLineCap="round"
    android:strokeLineJoin="round"
    android:strokeWidth="2.5" />
</vector>
