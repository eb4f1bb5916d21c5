<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:pivotX="54"
        android:pivotY="54"
        android:scaleX="0.92"
        android:scaleY="0.92">
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M30.5,54 H77.5 Q79.6,54 79.4,56.1 C78.6,64.4 72.8,71.2 64.5,74.2 V76.4 Q64.5,78.4 62.5,78.4 H45.5 Q43.5,78.4 43.5,76.4 V74.2 C35.2,71.2 29.4,64.4 28.6,56.1 Q28.4,54 30.5,54 Z M48,62.9 L60,62.9 A1.5,1.5 0 0 0 60,59.9 L48,59.9 A1.5,1.5 0 0 0 48,62.9 Z M48,68.7 L60,68.7 A1.5,1.5 0 0 0 60,65.7 L48,65.7 A1.5,1.5 0 0 0 48,68.7 Z" />
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M54,51.6 L33,51.6 A21,21 0 0 1 35.81,41.1 A21,21 0 0 1 43.5,33.41 A21,21 0 0 1 54,30.6 A21,21 0 0 1 64.5,33.41 Z M41.29,47.13 L43.09,45.43 A1,1 0 0 0 41.71,43.97 L39.91,45.67 A1,1 0 0 0 41.29,47.13 Z M45.32,39.56 L47.72,40.26 A1,1 0 0 0 48.28,38.34 L45.88,37.64 A1,1 0 0 0 45.32,39.56 Z M47.38,45.37 L48.78,47.37 A1,1 0 0 0 50.42,46.23 L49.02,44.23 A1,1 0 0 0 47.38,45.37 Z M54.65,39.53 L55.95,37.43 A1,1 0 0 0 54.25,36.37 L52.95,38.47 A1,1 0 0 0 54.65,39.53 Z" />
        <path
            android:fillColor="#FFD978"
            android:fillType="evenOdd"
            android:pathData="M57.9,49.4 L68.4,31.21 A21,21 0 0 1 76.09,38.9 A21,21 0 0 1 78.9,49.4 Z" />
    </group>
</vector>
