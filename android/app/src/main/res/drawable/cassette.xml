<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:pivotX="54" android:pivotY="54" android:rotation="-8">
        <path android:fillColor="#34343D" android:pathData="M29.5,35.5 h49 a4,4 0 0 1 4,4 v29 a4,4 0 0 1 -4,4 h-49 a4,4 0 0 1 -4,-4 v-29 a4,4 0 0 1 4,-4 z" />
        <path android:fillColor="#F4ECD8" android:pathData="M31,39 h46 a2,2 0 0 1 2,2 v20 a2,2 0 0 1 -2,2 h-46 a2,2 0 0 1 -2,-2 v-20 a2,2 0 0 1 2,-2 z" />
        <path android:fillColor="#5C5647" android:pathData="M33,42.6 h42 v0.6 h-42 z" />
        <path android:fillColor="#FFD02E" android:pathData="M29,48 h50 v3.2 h-50 z" />
        <path android:fillColor="#FF5C8A" android:pathData="M29,51 h50 v3.2 h-50 z" />
        <path android:fillColor="#19B5A5" android:pathData="M29,54 h50 v3 h-50 z" />
        <path android:fillColor="#17171C" android:pathData="M42.5,46 h23 a6.5,6.5 0 0 1 6.5,6.5 a6.5,6.5 0 0 1 -6.5,6.5 h-23 a6.5,6.5 0 0 1 -6.5,-6.5 a6.5,6.5 0 0 1 6.5,-6.5 z" />
        <path android:fillColor="#6B4226" android:pathData="M50.3,49.7 h7.4 a0.8,0.8 0 0 1 0.8,0.8 v4 a0.8,0.8 0 0 1 -0.8,0.8 h-7.4 a0.8,0.8 0 0 1 -0.8,-0.8 v-4 a0.8,0.8 0 0 1 0.8,-0.8 z" />
        <path android:fillColor="#34343D" android:pathData="M53,49.7 h3.7 v5.6 h-3.7 z" />
        <path android:fillColor="#F4ECD8" android:pathData="M38.1,52.5 a4.6,4.6 0 1 0 9.2,0 a4.6,4.6 0 1 0 -9.2,0 z M60.7,52.5 a4.6,4.6 0 1 0 9.2,0 a4.6,4.6 0 1 0 -9.2,0 z" />
        <path android:fillColor="#17171C" android:pathData="M45.79,52.8 L44.66,52.51 44.41,53.47 45.53,53.77 A3.1,3.1 0 0 1 43.98,55.32 L43.68,54.2 42.71,54.46 43.01,55.58 A3.1,3.1 0 0 1 40.89,55.02 L41.71,54.2 41,53.49 40.19,54.31 A3.1,3.1 0 0 1 39.61,52.2 L40.74,52.49 40.99,51.53 39.87,51.23 A3.1,3.1 0 0 1 41.42,49.68 L41.72,50.8 42.69,50.54 42.39,49.42 A3.1,3.1 0 0 1 44.51,49.98 L43.69,50.8 44.4,51.51 45.21,50.69 A3.1,3.1 0 0 1 45.79,52.8 z" />
        <path android:fillColor="#17171C" android:pathData="M68.39,52.8 L67.26,52.51 67.01,53.47 68.13,53.77 A3.1,3.1 0 0 1 66.58,55.32 L66.28,54.2 65.31,54.46 65.61,55.58 A3.1,3.1 0 0 1 63.49,55.02 L64.31,54.2 63.6,53.49 62.79,54.31 A3.1,3.1 0 0 1 62.21,52.2 L63.34,52.49 63.59,51.53 62.47,51.23 A3.1,3.1 0 0 1 64.02,49.68 L64.32,50.8 65.29,50.54 64.99,49.42 A3.1,3.1 0 0 1 67.11,49.98 L66.29,50.8 67,51.51 67.81,50.69 A3.1,3.1 0 0 1 68.39,52.8 z" />
        <path android:fillColor="#26262D" android:pathData="M41,65.5 h26 l2.5,7 h-31 z" />
        <path android:fillColor="#0C0C10" android:pathData="M43.4,69.3 a1.1,1.1 0 1 0 2.2,0 a1.1,1.1 0 1 0 -2.2,0 z M47.9,69.3 a1.1,1.1 0 1 0 2.2,0 a1.1,1.1 0 1 0 -2.2,0 z M57.9,69.3 a1.1,1.1 0 1 0 2.2,0 a1.1,1.1 0 1 0 -2.2,0 z M62.4,69.3 a1.1,1.1 0 1 0 2.2,0 a1.1,1.1 0 1 0 -2.2,0 z" />
    </group>
</vector>
