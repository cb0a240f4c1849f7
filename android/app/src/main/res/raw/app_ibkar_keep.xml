<?xml version="1.0" encoding="utf-8"?>
<!-- Only JavaScript names these. The prefix keeps this file apart from the keep.xml that Metro writes. -->
<resources xmlns:tools="http://schemas.android.com/tools"
    tools:keep="@raw/adhan_*,@drawable/ic_stat_ibkar" />
