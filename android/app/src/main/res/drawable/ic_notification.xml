<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="52"
    android:viewportHeight="52">
    <group android:translateX="2" android:translateY="2">
        <path android:fillColor="#FFFFFF" android:pathData="M22,6 a20,20 0 1,0 20,20 H22 z" />
        <path android:fillColor="#FFFFFF" android:pathData="M26,2 a20,20 0 0,1 20,20 H26 z" />
    </group>
</vector>
