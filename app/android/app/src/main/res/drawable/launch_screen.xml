<?xml version="1.0" encoding="utf-8"?>
<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/sky_top" />
    <!-- The size at which Android 12 draws its own splash icon. -->
    <item
        android:width="288dp"
        android:height="288dp"
        android:drawable="@drawable/ic_mark"
        android:gravity="center" />
</layer-list>
