<!-- public/icon.svg, with the margin that a launcher may crop. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="152"
    android:viewportHeight="152">
    <group android:translateX="28" android:translateY="28">
        <path android:pathData="M32,18v60M66,18v38M22,28h54M23,78h18" android:strokeColor="#ffffff" android:strokeLineCap="round" android:strokeWidth="7" />
        <path android:pathData="M34,50l30,-20" android:strokeColor="#ffffff" android:strokeLineCap="round" android:strokeWidth="4" />
        <path android:pathData="M23,48h52a3,3 0,0 1,3 3v3a3,3 0,0 1,-3 3h-52a3,3 0,0 1,-3 -3v-3a3,3 0,0 1,3 -3z" android:fillColor="#f5c518" />
    </group>
</vector>
