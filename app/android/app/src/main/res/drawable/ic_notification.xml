<!-- public/icon.svg in one colour, as the status bar draws only its outline. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="76"
    android:viewportHeight="76">
    <group android:translateX="-11" android:translateY="-10">
        <path android:pathData="M32,18v60M66,18v38M22,28h54M23,78h18M23,52h52" android:strokeColor="#ffffff" android:strokeLineCap="round" android:strokeWidth="7" />
        <path android:pathData="M34,50l30,-20" android:strokeColor="#ffffff" android:strokeLineCap="round" android:strokeWidth="4" />
    </group>
</vector>
