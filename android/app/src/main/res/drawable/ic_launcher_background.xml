<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <gradient android:angle="315" android:startColor="#7DBEFF" android:endColor="#3585EE" />
</shape>
