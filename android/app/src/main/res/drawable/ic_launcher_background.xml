<?xml version="1.0" encoding="utf-8"?>
<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <corners android:radius="12dp" />
    <gradient android:angle="45" android:startColor="#7A3FD8" android:endColor="#4DACFF" />
</shape>
