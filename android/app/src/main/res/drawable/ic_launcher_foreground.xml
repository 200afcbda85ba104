<!-- The mark, inside an adaptive icon's 66 dp safe zone. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="1.5"
        android:scaleY="1.5"
        android:translateX="27"
        android:translateY="36">
        <path
            android:fillColor="#00706A"
            android:pathData="M0,12a12,12 0 1 0 24,0a12,12 0 1 0 -24,0z" />
        <path
            android:fillColor="#FACA0C"
            android:pathData="M12,12a12,12 0 1 0 24,0a12,12 0 1 0 -24,0z" />
        <path
            android:fillColor="#04413E"
            android:pathData="M18,1.608a12,12 0 0 1 0,20.784a12,12 0 0 1 0,-20.784z" />
    </group>
</vector>
