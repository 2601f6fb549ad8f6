<?xml version="1.0" encoding="utf-8"?>
<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background android:drawable="@color/yellow" />
    <foreground android:drawable="@drawable/cassette" />
    <monochrome android:drawable="@drawable/cassette_monochrome" />
</adaptive-icon>
