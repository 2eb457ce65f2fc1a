<?xml version="1.0" encoding="utf-8"?>
<!-- The path of assets/logo.svg. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="96"
    android:viewportHeight="96">
    <path
        android:fillColor="#FFFFFF"
        android:fillType="evenOdd"
        android:pathData="M48 4c3.6 0 6.5 2.9 6.5 6.5v1.3C67 14.7 76 25.8 76 39v15.5c0 2.2 0.7 4.3 1.9 6.1l5.1 7.6c2.8 4.2-0.2 9.8-5.2 9.8H18.2c-5 0-8-5.6-5.2-9.8l5.1-7.6c1.2-1.8 1.9-3.9 1.9-6.1V39c0-13.2 9-24.3 21.5-27.2v-1.3C41.5 6.9 44.4 4 48 4ZM45 30q-2.5 0-2.5 2.5v8h-8Q32 40.5 32 43v6q0 2.5 2.5 2.5h8v8Q42.5 62 45 62h6q2.5 0 2.5-2.5v-8h8Q64 51.5 64 49v-6q0-2.5-2.5-2.5h-8v-8Q53.5 30 51 30ZM36.5 83h23c-1.2 5.3-5.9 9-11.5 9s-10.3-3.7-11.5-9Z" />
</vector>
