<resources>
    <style name="AppTheme" parent="Theme.AppCompat.NoActionBar">
        <item name="colorAccent">@color/accent</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <!-- Android 12 and later draw the launch screen from this colour and the app icon. -->
        <item name="android:windowBackground">@color/background</item>
        <item name="android:windowLightStatusBar">false</item>
    </style>
</resources>
