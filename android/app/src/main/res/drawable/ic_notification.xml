<!-- The mark of src/assets/icon.svg. The status bar uses only its alpha channel. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp" android:height="24dp"
  android:viewportWidth="768" android:viewportHeight="768">
  <group android:translateX="-128" android:translateY="-128">
    <path android:strokeColor="#FFFFFF" android:strokeWidth="44"
      android:pathData="M194,512a318,318 0 1,0 636,0a318,318 0 1,0 -636,0z" />
    <group android:rotation="38" android:pivotX="512" android:pivotY="512">
      <path android:fillColor="#FFFFFF"
        android:pathData="M474,500c-30,-44 -66,-108 -70,-168c28,-44 68,-64 108,-64s80,20 108,64c-4,60 -40,124 -70,168z M484,516h56a10,10 0 0,1 10,10v38a10,10 0 0,1 -10,10h-56a10,10 0 0,1 -10,-10v-38a10,10 0 0,1 10,-10z M476,590h72l-14,150c-2,26 -42,26 -44,0z" />
    </group>
  </group>
</vector>
