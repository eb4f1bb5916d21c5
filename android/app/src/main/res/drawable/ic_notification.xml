<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="56"
    android:viewportHeight="56">
    <group
        android:translateX="-26"
        android:translateY="-26.5">
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M30.5,54 H77.5 Q79.6,54 79.4,56.1 C78.6,64.4 72.8,71.2 64.5,74.2 V76.4 Q64.5,78.4 62.5,78.4 H45.5 Q43.5,78.4 43.5,76.4 V74.2 C35.2,71.2 29.4,64.4 28.6,56.1 Q28.4,54 30.5,54 Z M47,62.8 L61,62.8 A2,2 0 0 0 61,58.8 L47,58.8 A2,2 0 0 0 47,62.8 Z M47,70 L61,70 A2,2 0 0 0 61,66 L47,66 A2,2 0 0 0 47,70 Z" />
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M54,50.4 L33,50.4 A21,21 0 0 1 35.81,39.9 A21,21 0 0 1 43.5,32.21 A21,21 0 0 1 54,29.4 A21,21 0 0 1 64.5,32.21 Z" />
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M59,49 L69.5,30.81 A21,21 0 0 1 77.19,38.5 A21,21 0 0 1 80,49 Z" />
    </group>
</vector>
