<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name">날씨 준비물</string>
    <string name="widget_small_name">지금 날씨</string>
    <string name="widget_small_description">지금 하늘과 기온을 보여 줘요.</string>
    <string name="widget_medium_name">날씨와 준비물</string>
    <string name="widget_medium_description">체감온도와 준비물을 세 가지까지 보여 줘요.</string>
    <string name="widget_large_name">준비물 전체</string>
    <string name="widget_large_description">모든 준비물과 다음 시간 예보를 보여 줘요.</string>
</resources>
