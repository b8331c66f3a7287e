<resources>
    <!-- The same values as `lightColors` in src/theme/palettes.js. -->
    <color name="primary">#005F73</color>
    <color name="background">#F4F7F8</color>
    <!-- The tile of src/assets/images/logo.svg. -->
    <color name="icon_background">#005F73</color>
</resources>
