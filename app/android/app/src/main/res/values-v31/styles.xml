<?xml version="1.0" encoding="utf-8"?>
<resources>
    <style name="AppTheme" parent="BaseTheme">
        <item name="android:windowSplashScreenAnimatedIcon">@drawable/ic_mark</item>
        <item name="android:windowSplashScreenBackground">@color/sky_top</item>
    </style>
</resources>
