<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="brand">#117262</color>
    <color name="page">#F3F7FF</color>
    <color name="card">#FFFFFF</color>
    <color name="text">#000000</color>
    <color name="muted">#6C6C71</color>
    <color name="accent">#127A68</color>
</resources>
