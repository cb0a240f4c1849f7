<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="page">#1A1F27</color>
    <color name="card">#282C31</color>
    <color name="text">#FFFFFF</color>
    <color name="muted">#A1A1A8</color>
    <color name="accent">#22B59B</color>
</resources>
