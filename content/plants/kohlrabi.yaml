botanical: Brassica oleracea var. gongylodes
family: Brassicaceae
group: vegetable
life: annual
part: leaf
sun: full
frost: halfHardy
waterEveryDays: 3
harvest:
  days: 50
  from: transplanting
soilPh: [6, 7.2]
spacingCm: 25
depthCm: 1
weeks:
  startIndoors: [-7, -4]
  plantOut: [-3, 14]
repeatEveryDays: 21
problems: [flea-beetles, slugs, clubroot, cabbage-root-fly]
text:
  en:
    name: Kohlrabi
    synonyms: [Turnip cabbage]
    care: Grow it fast and evenly moist, or the swollen stem turns woody and cracks. It is best no bigger than a tennis ball.
    sowing: Plant shallowly, so that the bulb forms clear of the ground.
    soil: Light, humus-rich soil; it needs less feeding than cabbage.
  es:
    name: Colirrábano
    synonyms: [Colinabo]
    care: Hazlo crecer deprisa y con humedad pareja, o el tallo hinchado se vuelve leñoso y se raja. Está mejor sin pasar de una pelota de tenis.
    sowing: Planta somero, para que el bulbo se forme sin tocar el suelo.
    soil: Ligero y con humus; pide menos abono que el repollo.
  fr:
    name: Chou-rave
    synonyms: []
    care: Faites-le pousser vite et sans soif, sinon la boule devient ligneuse et se fend. Il est meilleur à la taille d'une balle de tennis.
    sowing: Plantez peu profond, pour que la boule se forme au-dessus du sol.
    soil: Léger et humifère ; il demande moins d'engrais que le chou pommé.
  de:
    name: Kohlrabi
    synonyms: [Oberrübe, Rübkohl]
    care: Zügig und gleichmäßig feucht wachsen lassen, sonst wird die Knolle holzig und platzt. Am zartesten ist er in Tennisballgröße.
    sowing: Flach pflanzen, damit die Knolle nicht auf der Erde aufliegt.
    soil: Leicht und humos; er braucht weniger Dünger als Kopfkohl.
  pt:
    name: Couve-rábano
    synonyms: []
    care: Faça-a crescer depressa e com umidade regular, ou o caule inchado fica lenhoso e racha. É melhor até o tamanho de uma bola de tênis.
    sowing: Plante raso, para o bulbo se formar acima do chão.
    soil: Leve e rico em húmus; pede menos adubo que o repolho.
  it:
    name: Cavolo rapa
    synonyms: []
    care: Fallo crescere in fretta e con umidità regolare, o il fusto ingrossato diventa legnoso e si spacca. È migliore grande come una pallina da tennis.
    sowing: Trapianta poco profondo, perché la rapa si formi sopra il terreno.
    soil: Leggero e ricco di humus; chiede meno concime del cappuccio.
  tr:
    name: Alabaş
    synonyms: [Yer lahanası]
    care: Hızlı ve düzenli nemle büyütün, yoksa şişkin gövde odunlaşır ve çatlar. Tenis topunu geçmeden en lezzetlidir.
    sowing: Yumru toprağa değmeden oluşsun diye yüzlek dikin.
    soil: Hafif, humuslu toprak; lahanadan daha az gübre ister.
  ar:
    name: أبو ركبة
    synonyms: [كرنب ساقي, كلم]
    care: يُنمّى بسرعة وبرطوبة منتظمة وإلا تخشبت ساقه المنتفخة وتشققت. أطيبه ما لم يتجاوز حجم كرة التنس.
    sowing: يُشتل سطحيًا لتتكون الساق المنتفخة فوق الأرض.
    soil: تربة خفيفة غنية بالدبال، ويحتاج إلى سماد أقل من الملفوف.
