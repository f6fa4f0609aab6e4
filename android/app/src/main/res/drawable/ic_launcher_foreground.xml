<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:translateX="30" android:translateY="30">
        <path android:fillColor="@color/launcher_coin" android:pathData="M22,6 a20,20 0 1,0 20,20 H22 z" />
        <path android:fillColor="@color/accent" android:pathData="M26,2 a20,20 0 0,1 20,20 H26 z" />
    </group>
</vector>
