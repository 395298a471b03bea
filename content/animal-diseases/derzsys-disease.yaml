text:
  en:
    name: Derzsy’s disease
    signs: Goslings stop eating, have runny eyes and white diarrhoea, and many die; survivors stay stunted and bare-backed.
    vet: Losses in the first month of life need a vet that day, and the parent flock should be checked before hatching more.
  es:
    name: Enfermedad de Derzsy
    signs: Los ansarinos dejan de comer, lagrimean, tienen diarrea blanca y muchos mueren; los demás quedan raquíticos y desplumados.
    vet: Las bajas del primer mes requieren veterinario ese día, y conviene revisar a los padres antes de incubar más.
  fr:
    name: Maladie de Derzsy
    signs: Les oisons ne mangent plus, larmoient, ont une diarrhée blanche et beaucoup meurent ; les autres restent chétifs et déplumés.
    vet: Des pertes le premier mois demandent le vétérinaire le jour même, et un contrôle des parents avant toute nouvelle couvée.
  de:
    name: Derzsysche Krankheit
    signs: Gössel fressen nicht, haben tränende Augen und weißen Durchfall, viele sterben; Überlebende bleiben klein und am Rücken kahl.
    vet: Bei Verlusten im ersten Lebensmonat am selben Tag anrufen und vor der nächsten Brut die Elterntiere prüfen lassen.
  pt:
    name: Doença de Derzsy
    signs: Os gansinhos param de comer, lacrimejam, têm diarreia branca e muitos morrem; os outros ficam mirrados e depenados.
    vet: Perdas no primeiro mês pedem veterinário no dia, e os pais devem ser examinados antes de nova incubação.
  it:
    name: Malattia di Derzsy
    signs: I paperi non mangiano, lacrimano, hanno diarrea bianca e molti muoiono; gli altri restano stentati e spiumati.
    vet: Le perdite nel primo mese richiedono il veterinario in giornata, e un controllo dei genitori prima di altre covate.
  tr:
    name: Derzsy hastalığı
    signs: Kaz palazları yemi keser, gözleri akar, beyaz ishal olur ve çoğu ölür; kalanlar cılız ve sırtı tüysüz kalır.
    vet: İlk aydaki kayıplarda o gün veteriner çağırın; yeni kuluçkadan önce anaçları kontrol ettirin.
  ar:
    name: مرض درزي
    signs: تمتنع صغار الإوز عن الأكل وتدمع وتسهل إسهالًا أبيض وينفق كثير منها، ويبقى الناجي قزمًا عاري الظهر.
    vet: النفوق في الشهر الأول يستدعي البيطري في يومه، ويجب فحص الأمهات قبل تفريخ جديد.
