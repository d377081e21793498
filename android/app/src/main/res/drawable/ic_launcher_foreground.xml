<!-- The shapes of assets/icon.svg, centred in the visible 72 dp of an adaptive icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="150"
    android:viewportHeight="150">
    <group android:translateX="25" android:translateY="25">
        <path
            android:fillColor="#ffffff"
            android:pathData="M21.25,27h3.5a1.25,1.25 0 0 1 1.25,1.25v43.5a1.25,1.25 0 0 1 -1.25,1.25h-3.5a1.25,1.25 0 0 1 -1.25,-1.25v-43.5a1.25,1.25 0 0 1 1.25,-1.25z
                M30.25,27a1.25,1.25 0 0 1 1.25,1.25v43.5a1.25,1.25 0 0 1 -1.25,1.25a1.25,1.25 0 0 1 -1.25,-1.25v-43.5a1.25,1.25 0 0 1 1.25,-1.25z
                M36.75,27h5.5a1.25,1.25 0 0 1 1.25,1.25v43.5a1.25,1.25 0 0 1 -1.25,1.25h-5.5a1.25,1.25 0 0 1 -1.25,-1.25v-43.5a1.25,1.25 0 0 1 1.25,-1.25z
                M47.25,27a1.25,1.25 0 0 1 1.25,1.25v43.5a1.25,1.25 0 0 1 -1.25,1.25a1.25,1.25 0 0 1 -1.25,-1.25v-43.5a1.25,1.25 0 0 1 1.25,-1.25z
                M52.75,27h1.5a1.25,1.25 0 0 1 1.25,1.25v43.5a1.25,1.25 0 0 1 -1.25,1.25h-1.5a1.25,1.25 0 0 1 -1.25,-1.25v-43.5a1.25,1.25 0 0 1 1.25,-1.25z" />
        <path
            android:fillColor="#1e293b"
            android:pathData="M70,24a10,10 0 0 1 10,10v32a10,10 0 0 1 -10,10a10,10 0 0 1 -10,-10v-32a10,10 0 0 1 10,-10z" />
        <path
            android:fillColor="#f87171"
            android:pathData="M64,34.5a6,6 0 0 1 12,0a6,6 0 0 1 -12,0z" />
        <path
            android:fillColor="#f59e0b"
            android:pathData="M64,50a6,6 0 0 1 12,0a6,6 0 0 1 -12,0z" />
        <path
            android:fillColor="#86efac"
            android:pathData="M64,65.5a6,6 0 0 1 12,0a6,6 0 0 1 -12,0z" />
    </group>
</vector>
