<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp" android:viewportWidth="108" android:viewportHeight="108">
    <group android:translateX="22" android:translateY="21">
        <path android:pathData="M16,13h11v21.5a2,2 0,0 0,2 2h10V31l12,11 -12,11v-5.5H25a9,9 0,0 1,-9 -9z" android:fillColor="#06101F" android:strokeColor="#06101F" android:strokeWidth="2" android:strokeLineJoin="round" />
        <path android:pathData="M21.5,16.5v4.5M21.5,26v4.5M21.5,35.5v1a5.5,5.5 0,0 0,5.5 5.5h1M33,42h4.5" android:strokeColor="#F5F7FB" android:strokeWidth="1.9" android:strokeLineCap="round" />
    </group>
</vector>
