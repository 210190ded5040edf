<?xml version="1.0" encoding="utf-8"?>
<!-- Drawn by scripts/native/drawArtwork.ts. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:translateX="0"
        android:translateY="0">
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M27 57a27 27 0 0 1 54 0q-6.75-5.5-13.5 0q-6.75-5.5-13.5 0q-6.75-5.5-13.5 0q-6.75-5.5-13.5 0zM43.5 43.6l3-3l5 5l10.3-10.3l3 3l-13.3 13.3z" />
        <path
            android:pathData="M54 56v18a5.5 5.5 0 0 1-11 0M54 30v-2.5"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="3.6" />
    </group>
</vector>
