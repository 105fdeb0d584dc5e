<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:name="television"
        android:fillColor="#ffffff"
        android:pathData="M7,1h2v2h-2z M15,1h2v2h-2z M9,3h2v2h-2z M13,3h2v2h-2z M11,5h2v2h-2z M3,7h18v2h-18z M1,9h2v12h-2z M21,9h2v12h-2z M3,21h18v2h-18z" />
    <path
        android:name="recording_dot"
        android:fillColor="#ffffff"
        android:pathData="M8.5,15a3.5,3.5 0,1 0,7 0a3.5,3.5 0,1 0,-7 0z" />
</vector>
