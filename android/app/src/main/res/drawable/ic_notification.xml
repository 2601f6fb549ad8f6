<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path android:fillColor="#FFFFFF" android:fillType="evenOdd" android:pathData="M3,4.5 h18 a2,2 0 0 1 2,2 v11 a2,2 0 0 1 -2,2 h-18 a2,2 0 0 1 -2,-2 v-11 a2,2 0 0 1 2,-2 z M7,8 h10 a3,3 0 0 1 3,3 a3,3 0 0 1 -3,3 h-10 a3,3 0 0 1 -3,-3 a3,3 0 0 1 3,-3 z M5.5,11 a1.7,1.7 0 1 0 3.4,0 a1.7,1.7 0 1 0 -3.4,0 z M15.1,11 a1.7,1.7 0 1 0 3.4,0 a1.7,1.7 0 1 0 -3.4,0 z M7.5,16 h9 l0.8,2 h-10.6 z" />
</vector>
