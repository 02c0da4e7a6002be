<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp" android:height="24dp" android:viewportWidth="46" android:viewportHeight="46">
    <group android:translateX="-10" android:translateY="-10">
        <path android:pathData="M16,13h11v21.5a2,2 0,0 0,2 2h10V31l12,11 -12,11v-5.5H25a9,9 0,0 1,-9 -9z" android:fillColor="#FFFFFF" />
    </group>
</vector>
