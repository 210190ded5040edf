<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="accent">#8FA9F2</color>
</resources>
