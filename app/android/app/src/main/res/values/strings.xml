<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name">Weather Preparation</string>
    <string name="widget_small_name">Weather now</string>
    <string name="widget_small_description">The sky and the temperature where you are.</string>
    <string name="widget_medium_name">Weather and items</string>
    <string name="widget_medium_description">Adds feels-like and up to three things to take.</string>
    <string name="widget_large_name">Full checklist</string>
    <string name="widget_large_description">Everything to take, and the next hour.</string>
</resources>
