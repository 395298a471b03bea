text:
  en:
    name: Brucellosis
    signs: Females abort late in pregnancy or retain the afterbirth, and males may have swollen testicles.
    vet: Call the same day after any abortion and wear gloves, for it is notifiable and infects people through birth fluids and raw milk.
  es:
    name: Brucelosis
    signs: Las hembras abortan al final de la gestación o retienen la placenta, y a los machos se les hinchan los testículos.
    vet: Llama el mismo día ante un aborto y usa guantes, pues es de declaración obligatoria y pasa a las personas por los restos del parto y la leche cruda.
  fr:
    name: Brucellose
    signs: Les femelles avortent tard ou délivrent mal, et les mâles peuvent avoir les testicules enflés.
    vet: Appelez le jour même après tout avortement et portez des gants, car cette maladie à déclarer contamine l’homme par les mises bas et le lait cru.
  de:
    name: Brucellose
    signs: Muttertiere verwerfen spät oder behalten die Nachgeburt, männliche Tiere haben mitunter geschwollene Hoden.
    vet: Nach jedem Abort am selben Tag anrufen und Handschuhe tragen, denn sie ist anzeigepflichtig und geht über Fruchtwasser und Rohmilch auf Menschen über.
  pt:
    name: Brucelose
    signs: As fêmeas abortam no fim da gestação ou retêm a placenta, e os machos podem ter testículos inchados.
    vet: Chame no mesmo dia após qualquer aborto e use luvas, pois é de notificação obrigatória e infecta pessoas por restos de parto e leite cru.
  it:
    name: Brucellosi
    signs: Le femmine abortiscono tardi o trattengono la placenta, e i maschi possono avere testicoli gonfi.
    vet: Chiama in giornata dopo ogni aborto e usa i guanti, perché va denunciata e contagia l’uomo tramite liquidi del parto e latte crudo.
  tr:
    name: Brusella
    signs: Dişiler gebeliğin sonunda yavru atar veya eşini düşüremez; erkeklerde hayalar şişebilir.
    vet: Her atıkta aynı gün arayın ve eldiven takın; ihbarı zorunludur, doğum sıvıları ve çiğ sütle insana bulaşır.
  ar:
    name: البروسيلا
    signs: تجهض الإناث في أواخر الحمل أو تحتبس المشيمة، وقد تتورم خصى الذكور.
    vet: اتصل يوم حدوث أي إجهاض والبس قفازات، فالمرض واجب التبليغ وينتقل للإنسان بسوائل الولادة والحليب غير المغلي.
