<!-- JavaScript refers to this drawable by name, so the resource shrinker sees no use of it. -->
<resources xmlns:tools="http://schemas.android.com/tools" tools:keep="@drawable/ic_notification" />
