<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="accent">#2F5BD8</color>
    <color name="sky_top">#1746B8</color>
    <color name="sky_bottom">#2B6FD9</color>
</resources>
