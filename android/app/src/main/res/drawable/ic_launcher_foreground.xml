<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:name="television"
        android:fillColor="#ff5a40"
        android:pathData="M44,30h4v4h-4z M60,30h4v4h-4z M48,34h4v4h-4z M56,34h4v4h-4z M52,38h4v4h-4z M36,42h36v4h-36z M32,46h4v24h-4z M72,46h4v24h-4z M36,70h36v4h-36z" />
    <path
        android:name="recording_dot"
        android:fillColor="#ff492f"
        android:pathData="M47,58a7,7 0,1 0,14 0a7,7 0,1 0,-14 0z" />
</vector>
