<vector xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:aapt="http://schemas.android.com/aapt"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path android:pathData="M0,0h108v108h-108z">
        <aapt:attr name="android:fillColor">
            <gradient
                android:centerX="54"
                android:centerY="58"
                android:gradientRadius="54"
                android:type="radial">
                <item android:color="#8a2416" android:offset="0.1" />
                <item android:color="#3d160d" android:offset="0.24" />
                <item android:color="#26130b" android:offset="0.5" />
                <item android:color="#0a0604" android:offset="1" />
            </gradient>
        </aapt:attr>
    </path>
</vector>
