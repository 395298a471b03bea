kind: disease
text:
  en:
    name: Chocolate spot
    signs: Reddish-brown dots pepper broad bean leaves and, in long damp spells, merge and blacken the plant.
    remedy: Sow thinly on an open, drained site with enough potash. Clear the haulm after harvest, and sow in spring where autumn crops suffer.
  es:
    name: Mancha chocolate
    signs: Puntos pardo rojizos salpican las hojas del haba y, con humedad prolongada, se unen y ennegrecen la planta.
    remedy: Siembra ralo en sitio aireado, drenado y con potasio. Retira las matas tras cosechar y siembra en primavera si las de otoño enferman.
  fr:
    name: Taches chocolat
    signs: Des points brun-rouge criblent les feuilles de fève et, par humidité durable, confluent et noircissent la plante.
    remedy: Semez clair en terrain aéré, drainé et pourvu en potasse. Enlevez les fanes après récolte et semez au printemps si les semis d’automne souffrent.
  de:
    name: Schokoladenfleckenkrankheit
    signs: Rotbraune Punkte sprenkeln Ackerbohnenblätter und fließen bei anhaltender Nässe zusammen, bis die Pflanze schwarz wird.
    remedy: Dünn auf luftigem, durchlässigem Boden mit genug Kali säen. Das Stroh nach der Ernte räumen und im Frühjahr säen, wo Herbstsaaten leiden.
  pt:
    name: Mancha-chocolate
    signs: Pontos castanho-avermelhados salpicam as folhas da fava e, com umidade prolongada, se unem e enegrecem a planta.
    remedy: Semeie ralo em local arejado, drenado e com potássio. Retire a rama após a colheita e semeie na primavera se as de outono adoecerem.
  it:
    name: Macchia cioccolato
    signs: Puntini bruno-rossastri cospargono le foglie della fava e, con umidità prolungata, confluiscono e anneriscono la pianta.
    remedy: Semina rado in posto arioso, drenato e ricco di potassio. Togli gli steli dopo il raccolto e semina in primavera dove le semine autunnali soffrono.
  tr:
    name: Çikolata lekesi
    signs: Bakla yapraklarına kızıl kahve noktalar serpilir; uzun süren nemde birleşip bitkiyi karartır.
    remedy: Açık, süzek ve potasyumu yeterli yere seyrek ekin. Hasattan sonra sapları kaldırın; güz ekimi hastalanıyorsa ilkbaharda ekin.
  ar:
    name: التبقع الشوكولاتي
    signs: تنتثر على أوراق الفول نقاط بنية محمرّة تلتحم مع طول الرطوبة فيسودّ النبات.
    remedy: ازرع خفيفًا في موقع مكشوف جيد الصرف كافي البوتاسيوم. أزل العروش بعد الحصاد، وازرع ربيعًا حيث تتضرر زراعة الخريف.
